import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SPACE } from '../../config/theme';
import { formatIsoDate } from '../../domain/format';
import { useServices } from '../../hooks/useServices';
import { selectNetworkIndex } from '../../store/schedule';

export function AboutSection() {
  const { appVersion } = useServices();
  const { feedDate } = useSelector(selectNetworkIndex);

  return (
    <Section title="About">
      <Card style={styles.card}>
        <AppText variant="rowTitle">
          Railcue <AppText color="secondaryText">{appVersion}</AppText>
        </AppText>
        <AppText>
          Railcue is independent of, and not affiliated with, the Washington Metropolitan Area
          Transit Authority.
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {`Train data from WMATA; schedule of ${formatIsoDate(feedDate)}. Times are estimates and can be wrong.`}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          Map data ©&nbsp;OpenStreetMap contributors, ©&nbsp;OpenMapTiles, Open Data DC, US Census
          Bureau.
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg },
});
