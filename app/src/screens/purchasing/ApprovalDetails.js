import { useState } from 'react';
import { formatDate } from '@keyway/rules/format';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import TotalBar from '../../components/TotalBar';
import useGo from '../../hooks/useGo';
import useIsDesktop from '../../hooks/useIsDesktop';
import useOnline from '../../hooks/useOnline';
import { useUser } from '../../stores/session';
import LineProblemsCard from '../checkout/LineProblemsCard';
import PriceChangesCard from '../checkout/PriceChangesCard';
import useLineProblems from '../checkout/useLineProblems';
import OrderFactsCard from '../orders/OrderFactsCard';
import OrderLayout from '../orders/OrderLayout';
import { isPaymentOpen } from '../orders/paymentState';
import ApprovalStatusNotice from './ApprovalStatusNotice';
import ApproveDialog from './ApproveDialog';
import RejectDialog from './RejectDialog';
import RequesterAction from './RequesterAction';

const findPriceChanges = (lines) =>
  lines
    .filter((line) => line.unitPriceCents !== line.requestedUnitPriceCents)
    .map((line) => ({ line, previousCents: line.requestedUnitPriceCents }));

function DecisionButtons({ totalCents, canApprove, onSelect }) {
  const isOnline = useOnline();
  const isDesktop = useIsDesktop();
  const buttons = (
    <Row style={styles.buttons}>
      <Button
        title="Reject"
        variant="danger"
        fill
        disabled={!isOnline}
        onPress={() => onSelect('reject')}
      />
      <Button
        title="Approve"
        fill
        disabled={!isOnline || !canApprove}
        onPress={() => onSelect('approve')}
      />
    </Row>
  );
  return isDesktop ? buttons : <TotalBar cents={totalCents}>{buttons}</TotalBar>;
}

export default function ApprovalDetails({ approval, onRefresh }) {
  const go = useGo();
  const user = useUser();
  const [openDialog, setOpenDialog] = useState(null);
  const { lines, order, note, buyerName } = approval;
  const lineProblems = useLineProblems(lines, approval.problems, approval.backorderSkus);
  const canDecide = approval.status === 'pending' && user.role === 'admin';
  const closeDialog = () => setOpenDialog(null);

  function renderMainActions() {
    if (order) {
      return (
        <Button
          title={`View order ${order.number}`}
          size="lg"
          onPress={() => go('Order', { id: order.id })}
        />
      );
    }
    if (isPaymentOpen(approval.unpaidOrder)) return null;
    if (canDecide) {
      return (
        <DecisionButtons
          totalCents={approval.totalCents}
          canApprove={!lineProblems.hasUnresolved && !approval.isBuyerRemoved}
          onSelect={setOpenDialog}
        />
      );
    }
    return approval.userId === user.id ? <RequesterAction approval={approval} /> : null;
  }

  return (
    <>
      <OrderLayout
        title={`Request ${approval.number}`}
        subtitle={`${formatDate(approval.createdAt)} · ${buyerName}`}
        lines={lines}
        totals={approval}
        onRefresh={onRefresh}
        top={
          <>
            <ApprovalStatusNotice approval={approval} />
            {canDecide && <LineProblemsCard {...lineProblems} />}
            <PriceChangesCard priceChanges={findPriceChanges(lines)} />
            {Boolean(note) && (
              <Card title={`Note from ${buyerName}`}>
                <Text selectable>{note}</Text>
              </Card>
            )}
          </>
        }
        bottom={<OrderFactsCard order={approval} />}
        mainActions={renderMainActions()}
      />
      {openDialog === 'approve' && (
        <ApproveDialog
          approval={approval}
          backorderSkus={lineProblems.backorderSkus}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'reject' && <RejectDialog approval={approval} onClose={closeDialog} />}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexGrow: 1 } });
