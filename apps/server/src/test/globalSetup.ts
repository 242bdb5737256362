import { migrateDatabase } from '../db/migrate'
import { createDatabase } from './databases'

export default async function createTemplateDatabase(project) {
    const template = await createDatabase()
    try {
        await migrateDatabase(template.url)
    } catch (error) {
        await template.dropDatabase()
        throw error
    }
    project.provide('templateDatabaseName', template.name)
    return template.dropDatabase
}
