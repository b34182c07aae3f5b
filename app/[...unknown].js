// Unlike `+not-found`, a catch-all is drawn inside the root layout.
export { NotFound as default } from '@/components/ui/NotFound';
