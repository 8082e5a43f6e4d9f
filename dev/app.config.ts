import 'tsx/cjs';
import { configFor } from '../app.config';

export default configFor({ ...process.env, NODE_ENV: 'development' });
