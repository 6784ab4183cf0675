import { showError, showSuccess } from '@/components/flash';
import { useServices } from '@/features/services/services-context';

export function useCopyResult(): (text: string) => void {
  const { clipboard } = useServices();
  return (text) => {
    clipboard.setText(text).then(
      () => showSuccess(`Copied ${text}`),
      () => showError('That could not be copied.'),
    );
  };
}
