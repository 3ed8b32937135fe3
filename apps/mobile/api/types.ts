export type * from '@/api/generated/openapi';
