import { BackButton } from './BackButton';

export const backButtonOptions = (route) => ({
  headerLeft: () => <BackButton route={route} />,
});
