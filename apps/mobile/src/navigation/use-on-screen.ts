export { useOnScreen } from '@/shell/use-on-screen';
