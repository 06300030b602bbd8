export { IncidentList as default } from '@/components/incidents/IncidentList';
