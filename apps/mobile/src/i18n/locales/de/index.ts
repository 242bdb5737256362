import { assignment } from './assignment'
import { audit } from './audit'
import { auth } from './auth'
import { batch } from './batch'
import { common } from './common'
import { conflicts } from './conflicts'
import { csvExport } from './csvExport'
import { errors } from './errors'
import { events } from './events'
import { firstSteps } from './firstSteps'
import { inventory } from './inventory'
import { itemActions } from './itemActions'
import { itemImport } from './itemImport'
import { items } from './items'
import { legal } from './legal'
import { maintenance } from './maintenance'
import { members } from './members'
import { navigation } from './navigation'
import { onboarding } from './onboarding'
import { photos } from './photos'
import { reminders } from './reminders'
import { reports } from './reports'
import { scan } from './scan'
import { settings } from './settings'
import { sites } from './sites'
import { stocktake } from './stocktake'
import { sync } from './sync'
import { tagging } from './tagging'
import { tags } from './tags'

export const de = {
    assignment,
    audit,
    auth,
    batch,
    common,
    conflicts,
    csvExport,
    errors,
    events,
    firstSteps,
    inventory,
    itemActions,
    itemImport,
    items,
    legal,
    maintenance,
    members,
    navigation,
    onboarding,
    photos,
    reminders,
    reports,
    scan,
    settings,
    sites,
    stocktake,
    sync,
    tagging,
    tags,
}
