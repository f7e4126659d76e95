import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../stores/confirm';

/** While `hasUnsavedText` is true, asks for confirmation before the screen is closed. */
export default function useDiscardGuard(hasUnsavedText) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard what you typed?',
      message: 'It will be lost if you leave now.',
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
      danger: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
