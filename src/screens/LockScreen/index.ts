export {LockGate} from './LockGate';
