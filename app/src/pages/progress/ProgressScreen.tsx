export { default } from '../notFound/NotFoundScreen';
