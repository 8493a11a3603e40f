import { registerRootComponent } from 'expo';
import { createDeviceServices, getApiUrl } from '@/services/createDeviceServices';
import { createPhoneApp } from '@/createPhoneApp';

registerRootComponent(createPhoneApp(createDeviceServices(getApiUrl())));
