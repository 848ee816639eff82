import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { NoticeBar } from '../../components/NoticeBar';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { SPACE } from '../../config/theme';
import { openSystemSettings } from '../../store/lifecycle';
import { selectPushNotice, setPushEnabled, toggleLineSubscription } from '../../store/push';
import { selectNetworkIndex } from '../../store/schedule';
import { selectSettings } from '../../store/settings';

const NOTICES = {
  permissionDenied: {
    tone: 'warning',
    icon: BellOff,
    title: 'Notifications are off for Railcue',
    detail: 'Allow them in your phone’s settings, then turn on push alerts again.',
  },
  relayRefused: {
    tone: 'warning',
    icon: BellOff,
    title: 'Push alerts couldn’t be turned on',
    detail: 'The alert service isn’t available. Try again later.',
  },
  relayUnreachable: {
    icon: CloudOff,
    title: 'Your change hasn’t taken effect yet',
    detail: 'We’ll try again the next time you open Railcue.',
  },
  noLineChosen: {
    tone: 'accent',
    icon: Info,
    title: 'Choose at least one line',
    detail: 'You won’t get alerts until you do.',
  },
};

export function PushSection() {
  const dispatch = useDispatch();
  const { lines } = useSelector(selectNetworkIndex);
  const { pushEnabled, subscribedLineIds } = useSelector(selectSettings);
  const pushNotice = useSelector(selectPushNotice);
  const hasNoLine = pushEnabled && subscribedLineIds.length === 0;
  const notice = NOTICES[pushNotice] ?? (hasNoLine && NOTICES.noLineChosen);

  return (
    <Section title="Alerts">
      <ListCard>
        <SwitchRow
          title="Push alerts"
          detail="For delays on your lines. Your phone checks in the background, so an alert can be late or missed."
          value={pushEnabled}
          onChange={(isEnabled) => dispatch(setPushEnabled(isEnabled))}
        />
        {pushEnabled && (
          <View style={styles.chips}>
            {lines.map((line) => (
              <Chip
                key={line.id}
                role="checkbox"
                label={line.name}
                lines={[line]}
                isSelected={subscribedLineIds.includes(line.id)}
                onPress={() => dispatch(toggleLineSubscription(line.id))}
              />
            ))}
          </View>
        )}
      </ListCard>
      {notice && (
        <NoticeBar
          {...notice}
          onPress={
            pushNotice === 'permissionDenied' ? () => dispatch(openSystemSettings()) : undefined
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, padding: SPACE.lg },
});
