export { ExploreSections as default } from '@/components/explore/ExploreSections';
