export { CamerasTab as default } from '@/components/cameras/CamerasTab';
