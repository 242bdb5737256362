import type { ItemName } from '../catalogue'
import type { PhotoScene } from './renderPhoto'

/** The other items have no photo, and show their icon. */
const SCENE_BY_ITEM: Partial<Record<ItemName, PhotoScene>> = {
    'Rotary hammer 18 V': { drawing: 'rotary-hammer', color: 'red' },
    'Circular saw 190 mm': { drawing: 'circular-saw', color: 'teal' },
    'Angle grinder 125 mm': { drawing: 'angle-grinder', color: 'blue' },
    'Angle grinder 230 mm': { drawing: 'angle-grinder', color: 'yellow' },
    'Cordless drill 18 V': { drawing: 'drill', color: 'yellow' },
    'Combi drill 12 V': { drawing: 'drill', color: 'teal' },
    'Impact driver 18 V': { drawing: 'impact-driver', color: 'green' },
    'Impact wrench 1/2 in': { drawing: 'impact-driver', color: 'red' },
    Jigsaw: { drawing: 'jigsaw', color: 'blue' },
    'Reciprocating saw': { drawing: 'reciprocating-saw', color: 'red' },
    'Mitre saw 254 mm': { drawing: 'mitre-saw', color: 'yellow' },
    'Table saw 250 mm': { drawing: 'table-saw', color: 'yellow' },
    'Plunge saw with rail': { drawing: 'circular-saw', color: 'green' },
    'Tile cutter': { drawing: 'table-saw', color: 'blue' },
    'Core drill': { drawing: 'core-drill', color: 'orange' },
    'Demolition hammer 11 kg': { drawing: 'demolition-hammer', color: 'blue' },
    'Wall chaser': { drawing: 'circular-saw', color: 'red' },
    'Orbital sander': { drawing: 'orbital-sander', color: 'teal' },
    'Belt sander': { drawing: 'belt-sander', color: 'green' },
    'Drywall screwdriver': { drawing: 'drill', color: 'blue' },
    'Framing nailer': { drawing: 'nailer', color: 'orange' },
    'Finish nailer': { drawing: 'nailer', color: 'teal' },
    'Plunge router': { drawing: 'router', color: 'blue' },
    'Heat gun': { drawing: 'heat-gun', color: 'orange' },
    'Rotary laser level': { drawing: 'rotary-laser', color: 'yellow' },
    'Laser distance meter': { drawing: 'distance-meter', color: 'blue' },
    'Cross-line laser': { drawing: 'line-laser', color: 'red' },
    'Optical level with tripod': { drawing: 'optical-level', color: 'orange' },
    'Total station': { drawing: 'optical-level', color: 'green' },
    'Cable detector': { drawing: 'detector', color: 'yellow' },
    'Moisture meter': { drawing: 'detector', color: 'green' },
    'Thermal camera': { drawing: 'thermal-camera', color: 'yellow' },
    Multimeter: { drawing: 'multimeter', color: 'yellow' },
    'Digital spirit level 1.2 m': { drawing: 'spirit-level', color: 'red' },
    'Generator 3 kW': { drawing: 'generator', color: 'red' },
    'Generator 6 kW': { drawing: 'generator', color: 'blue' },
    'Plate compactor': { drawing: 'plate-compactor', color: 'yellow' },
    'Trench rammer': { drawing: 'rammer', color: 'orange' },
    'Concrete mixer 130 l': { drawing: 'concrete-mixer', color: 'orange' },
    'Cut-off saw 350 mm': { drawing: 'cut-off-saw', color: 'orange' },
    'Air compressor 50 l': { drawing: 'compressor', color: 'red' },
    'Submersible pump': { drawing: 'pump', color: 'blue' },
    Dehumidifier: { drawing: 'fan-unit', color: 'blue' },
    'Fan heater 9 kW': { drawing: 'fan-unit', color: 'red' },
    'Inverter welder 160 A': { drawing: 'welder', color: 'teal' },
    'Extension ladder 7 m': { drawing: 'extension-ladder', color: 'orange' },
    'Step ladder 2 m': { drawing: 'step-ladder', color: 'yellow' },
    'Step ladder 3 m': { drawing: 'step-ladder', color: 'red' },
    'Telescopic ladder 3.8 m': { drawing: 'extension-ladder', color: 'blue' },
    'Roof ladder 5 m': { drawing: 'extension-ladder', color: 'red' },
    'Podium steps': { drawing: 'step-ladder', color: 'blue' },
    'Scaffold tower 6 m': { drawing: 'scaffold-tower', color: 'red' },
    'Cable reel 50 m': { drawing: 'cable-reel', color: 'orange' },
    'Cable reel 25 m': { drawing: 'cable-reel', color: 'green' },
    'Site transformer 3.3 kVA': { drawing: 'transformer', color: 'yellow' },
    'Distribution board 32 A': { drawing: 'transformer', color: 'red' },
    'Tripod floodlight': { drawing: 'floodlight', color: 'yellow' },
    'Cordless work light': { drawing: 'work-light', color: 'teal' },
    'Battery charger, 4 bays': { drawing: 'charger', color: 'teal' },
    'Torque wrench 200 Nm': { drawing: 'torque-wrench', color: 'blue' },
    'Bolt cutter 900 mm': { drawing: 'bolt-cutter', color: 'red' },
    'Sledgehammer 5 kg': { drawing: 'sledgehammer', color: 'yellow' },
    'Block splitter': { drawing: 'block-splitter', color: 'blue' },
    'Safety harness': { drawing: 'harness', color: 'orange' },
    'Gas detector': { drawing: 'detector', color: 'orange' },
    'Wet and dry vacuum': { drawing: 'vacuum', color: 'yellow' },
    'Dust extractor, class M': { drawing: 'vacuum', color: 'blue' },
    'Pressure washer': { drawing: 'pressure-washer', color: 'yellow' },
    'Air scrubber': { drawing: 'fan-unit', color: 'orange' },
}

/** The part that each scripted maintenance report describes. */
const CLOSE_UP_BY_ITEM: Partial<Record<ItemName, PhotoScene['closeUp']>> = {
    'Rotary hammer 18 V': { x: 71, y: 31, damage: 'crack' },
    'Generator 3 kW': { x: 50, y: 54, damage: 'leak' },
    'Tile cutter': { x: 50, y: 40, damage: 'scorch' },
    'Scaffold tower 6 m': { x: 74, y: 91, damage: 'crack' },
    'Core drill': { x: 66, y: 42, damage: 'scorch' },
    'Safety harness': { x: 50, y: 48 },
    'Angle grinder 125 mm': { x: 74, y: 49 },
    'Belt sander': { x: 76, y: 62, damage: 'scorch' },
}

/** An item with a scripted report also has a photo of its rating plate. */
export function listItemScenes(name: ItemName): PhotoScene[] {
    const scene = SCENE_BY_ITEM[name]
    if (!scene) {
        return []
    }
    return name in CLOSE_UP_BY_ITEM
        ? [scene, { ...scene, drawing: 'rating-plate' }]
        : [scene]
}

export function listReportScenes(name: ItemName): PhotoScene[] {
    const scene = SCENE_BY_ITEM[name]
    const closeUp = CLOSE_UP_BY_ITEM[name]
    return scene && closeUp ? [{ ...scene, closeUp }, scene] : []
}
