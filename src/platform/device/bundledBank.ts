import bank from '../../assets/bank.json';
import type { BundledBank } from '../services';

// Hermes compiles the file to literals, so taking its version parses nothing.
export const bundledBank: BundledBank = { version: bank.version, read: () => bank };
