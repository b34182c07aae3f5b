import { WebHeader } from './WebHeader';

const OPTIONS = { header: ({ options }) => <WebHeader options={options} /> };

export const useHeaderOptions = () => OPTIONS;
