import { mountApp } from '../web/mountApp';
import { devDependencies } from './devDependencies';

mountApp(devDependencies);
