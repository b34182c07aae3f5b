import { BackButton } from './BackButton';

/** The system draws no back button on a screen that a link opened first. */
export const backButtonOptions = (route, isFirst) =>
  isFirst ? { headerLeft: () => <BackButton route={route} /> } : {};
