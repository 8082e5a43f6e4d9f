import 'tsx/cjs';
import config from '../app.config';

export default { ...config };
