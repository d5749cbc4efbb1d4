import type { components } from './generated/schema'

type Schemas = components['schemas']

export type HikerSummary = Schemas['HikerSummary']
export type HikerProfile = Schemas['HikerProfile']
export type HikerProgress = Schemas['HikerProgress']
export type Dashboard = Schemas['Dashboard']
export type DashboardHiker = Schemas['DashboardHiker']
export type PingList = Schemas['PingList']
export type MapHiker = Schemas['MapHiker']
export type MapPing = Schemas['MapPing']
