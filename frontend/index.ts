import { createPhoneDependencies } from '@/adapters/phone-dependencies';
import { registerApp } from '@/shell/register-app';

registerApp(createPhoneDependencies());
