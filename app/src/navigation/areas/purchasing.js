import ApprovalScreen from '../../screens/purchasing/ApprovalScreen';
import ApprovalsScreen from '../../screens/purchasing/ApprovalsScreen';
import SpendingLimitsScreen from '../../screens/purchasing/SpendingLimitsScreen';

export default {
  Approvals: { component: ApprovalsScreen, path: 'approvals', tab: 'Account' },
  Approval: {
    component: ApprovalScreen,
    path: 'approvals/:id',
    tab: 'Account',
    parent: 'Approvals',
  },
  SpendingLimits: {
    component: SpendingLimitsScreen,
    path: 'account/spending-limits',
    tab: 'Account',
    parent: 'Account',
  },
};
