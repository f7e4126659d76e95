import { openURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { getRequestedEmail } from '../../services/signInCodes';
import AuthLayout from './AuthLayout';
import CodeForm from './CodeForm';

/**
 * A screen that exchanges a mailed code for a session. `params` come from the mailed link, if any.
 * `flow` is `{ title, description, linkDescription, deepLink?, requestPath, redeemPath, passwordLabel?, submitTitle }`.
 */
export default function CodeStep({ flow, params = {} }) {
  const { code = '' } = params;
  const [defaultValues, setDefaultValues] = useState(null);

  useEffect(() => {
    getRequestedEmail().then((email) => setDefaultValues({ email: params.email ?? email, code }));
  }, [params.email, code]);

  // The desktop layout is centered, so the title would move if it rendered before the form.
  if (!defaultValues) return null;

  const canOpenApp = Platform.OS === 'web' && params.open === 'app';
  return (
    <AuthLayout
      title={flow.title}
      description={code ? flow.linkDescription : flow.description}
      hasBackButton
    >
      {canOpenApp && (
        <Notice icon="phone-portrait-outline" message="You asked for this in the Keyway app.">
          <Button
            title="Continue in the app"
            onPress={() => openURL(`${flow.deepLink}?code=${encodeURIComponent(code)}`)}
          />
        </Notice>
      )}
      <CodeForm key={defaultValues.code} flow={flow} defaultValues={defaultValues} />
    </AuthLayout>
  );
}
