import { BackButton } from './BackButton';

// The navigator's own button is labelled in English only.
export const backButtonOptions = () => ({ headerLeft: () => <BackButton /> });
