export { DeckScreen as default } from '@/features/deck/DeckScreen';
