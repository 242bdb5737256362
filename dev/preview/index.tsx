import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { DesktopPreview } from './controls/DesktopPreview'
import { startPhone } from './device/startPhone'
import { hideIconsFromAccessibilityTree } from './hideIcons'
import { loadFonts } from './loadFonts'
import { PhoneScreen } from './PhoneScreen'
import { previewConfig } from './previewConfig'
import './page.css'

const desktopQuery = matchMedia('(min-width: 820px)')
const hasControls = previewConfig.hasControls && window.frameElement === null

async function startPreview(): Promise<void> {
    if (hasControls && desktopQuery.matches) {
        await loadFonts()
        registerRootComponent(DesktopPreview)
        return
    }
    hideIconsFromAccessibilityTree()
    const [phone] = await Promise.all([startPhone(), loadFonts()])
    registerRootComponent(() => (
        <PhoneScreen phone={phone} hasControls={hasControls} />
    ))
}

if (hasControls) {
    desktopQuery.addEventListener('change', () => {
        location.reload()
    })
}

void startPreview()
