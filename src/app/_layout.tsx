export { ErrorBoundary } from '../screens/root/recovery-screen';
export { RootLayout as default } from '../screens/root/root-layout';
