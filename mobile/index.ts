import { registerRootComponent } from 'expo';
import { getApiUrl } from '@/config/apiUrl';
import { createPhoneApp } from '@/createPhoneApp';
import { createDeviceServices } from '@/services/createDeviceServices';

registerRootComponent(createPhoneApp(createDeviceServices(getApiUrl())));
