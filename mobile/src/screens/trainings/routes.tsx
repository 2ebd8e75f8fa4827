import { RegistrationScreen } from './RegistrationScreen';
import { TrainingDetailScreen } from './TrainingDetailScreen';
import { Stack } from '../../navigation/stack';

export type TrainingsParamList = {
  TrainingDetail: { trainingId: number };
  TrainingRegistration: { url: string };
};

export const trainingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="TrainingDetail" component={TrainingDetailScreen} />
    <Stack.Screen
      name="TrainingRegistration"
      component={RegistrationScreen}
      // The edge swipe belongs to the page's history, and must not discard a half-filled form.
      options={{ headerShown: false, gestureEnabled: false, animation: 'slide_from_bottom' }}
    />
  </Stack.Group>
);
