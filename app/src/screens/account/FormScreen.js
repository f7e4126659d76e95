import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useIsDesktop from '../../hooks/useIsDesktop';

/** A screen for one `useRuledForm`. It navigates back after a successful submit. */
export default function FormScreen({ title, form, submitTitle, children }) {
  const isDesktop = useIsDesktop();
  const navigation = useNavigation();
  const { isSubmitSuccessful } = form.formState;

  useDiscardGuard(form.isDirty && !isSubmitSuccessful);
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  const submitButton = (
    <Button
      title={submitTitle}
      loading={form.isSubmitting}
      style={isDesktop && styles.desktopButton}
      onPress={form.submit}
    />
  );
  return (
    <Screen title={title} narrow footer={isDesktop ? null : submitButton}>
      <Card>
        <Column>
          {children}
          {form.error && <Notice tone="error" message={form.error} />}
          {isDesktop && submitButton}
        </Column>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ desktopButton: { alignSelf: 'flex-start' } });
