import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import Animated, {
  FadeOut,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { ARRIVAL_STATUS_MESSAGES } from '../../components/PredictionList';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { MOTION_MS } from '../../config/theme';
import { DepartureRow } from './DepartureRow';
import { LeaveAdvice } from './LeaveAdvice';

const ROW_TRANSITION = LinearTransition.duration(MOTION_MS.transition);
const ROW_EXIT = FadeOut.duration(MOTION_MS.transition);

export const DirectionCard = memo(function DirectionCard({ station, direction }) {
  return (
    <Section title={direction.label}>
      <LayoutAnimationConfig skipExiting>
        <Card>
          {direction.predictions.map((prediction, index) => (
            <Animated.View key={prediction.key} layout={ROW_TRANSITION} exiting={ROW_EXIT}>
              {index > 0 && <Divider />}
              <DepartureRow prediction={prediction} />
            </Animated.View>
          ))}
          {direction.predictions.length === 0 && (
            <Row>
              <AppText color="secondaryText">{ARRIVAL_STATUS_MESSAGES.empty}</AppText>
            </Row>
          )}
          <LeaveAdvice station={station} directionId={direction.id} />
        </Card>
      </LayoutAnimationConfig>
    </Section>
  );
}, isDeepEqual);
