export { ResolvedScreen as default } from '../../features/search/ResolvedScreen';
