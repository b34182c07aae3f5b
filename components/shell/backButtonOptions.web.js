import { BackButton } from './BackButton';

export const backButtonOptions = () => ({ headerLeft: () => <BackButton /> });
