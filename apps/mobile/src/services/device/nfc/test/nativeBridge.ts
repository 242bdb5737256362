import { EventEmitter } from 'node:events'

/** Replaces the library's bridge module, so that its JavaScript runs against a fake native module. */
export const NfcManagerEmitter = new EventEmitter()

let nativeMethods = {}

export function installNativeMethods(methods) {
    nativeMethods = methods
}

export function callNative(name, parameters = []) {
    return Promise.resolve(nativeMethods[name](...parameters))
}
