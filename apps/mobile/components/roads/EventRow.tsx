export { IncidentRow as EventRow } from '@/components/incidents/IncidentRow';
