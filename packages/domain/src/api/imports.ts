export type ImportRowStatus = 'new' | 'existing' | 'invalid'
