import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import auth from './en/auth.json'
import common from './en/common.json'
import dayLogs from './en/dayLogs.json'
import ghosts from './en/ghosts.json'
import hikes from './en/hikes.json'
import history from './en/history.json'
import map from './en/map.json'
import navigation from './en/navigation.json'
import people from './en/people.json'
import resume from './en/resume.json'
import settings from './en/settings.json'
import sync from './en/sync.json'
import transfer from './en/transfer.json'

const namespaces = {
    auth,
    common,
    dayLogs,
    ghosts,
    hikes,
    history,
    map,
    navigation,
    people,
    resume,
    settings,
    sync,
    transfer,
}

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common'
        resources: typeof namespaces
    }
}

export const i18n = createInstance()

// Hermes has no Intl.PluralRules. i18next then applies its built-in one/other rule, which is correct for English.
i18n.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en: namespaces },
    initAsync: false,
    interpolation: { escapeValue: false },
})
