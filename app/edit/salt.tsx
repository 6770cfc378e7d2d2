export { SaltCalculator as default } from '@/features/salt/SaltCalculator';
