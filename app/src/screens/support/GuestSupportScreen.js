import AuthLayout from '../auth/AuthLayout';
import SupportContact from './SupportContact';
import SupportForm from './SupportForm';

export default function GuestSupportScreen() {
  return (
    <AuthLayout
      title="Contact support"
      description="Get help signing in, or ask about opening an account."
      hasBackButton
    >
      <SupportContact>
        <SupportForm isGuest />
      </SupportContact>
    </AuthLayout>
  );
}
