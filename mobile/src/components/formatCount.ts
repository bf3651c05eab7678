export { formatCount } from '../domain/formatCount';
