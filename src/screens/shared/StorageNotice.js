import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useSelector } from 'react-redux';
import { NoticeBar } from '../../components/NoticeBar';
import { selectHasStorageFailure } from '../../store/storageStatus';

export function StorageNotice() {
  if (!useSelector(selectHasStorageFailure)) return null;
  return (
    <NoticeBar
      tone="warning"
      icon={CircleAlert}
      title="Changes aren’t being saved"
      detail="Railcue can’t reach its storage. Free up space on your phone, then reopen the app."
    />
  );
}
