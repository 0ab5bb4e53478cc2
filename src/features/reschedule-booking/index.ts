export * from './RescheduleForm'
