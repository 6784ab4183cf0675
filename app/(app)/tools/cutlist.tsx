export { CutListScreen as default } from '@/features/cut-list/CutListScreen';
