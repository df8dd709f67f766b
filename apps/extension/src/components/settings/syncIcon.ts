import type { SyncOverview } from '@cuepin/features'
import { Cloud, CloudAlert, CloudOff, type LucideIcon } from 'lucide-react'

export function syncIcon({ phase, failed }: SyncOverview): {
  Icon: LucideIcon
  isWarning: boolean
} {
  if (failed > 0 || phase === 'failing') return { Icon: CloudAlert, isWarning: true }
  return { Icon: phase === 'offline' ? CloudOff : Cloud, isWarning: false }
}
