export {PaywallScreen} from './PaywallScreen';
