import { useSecondsField, type SecondsSetting } from '@cuepin/features/settings'
import type { LucideIcon } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Form, Problem, Row } from '@/components/ui'

interface SecondsRowProps {
  icon: LucideIcon
  setting: SecondsSetting
  seconds: number
}

/** Saves on Enter, and when the focus leaves. */
export function SecondsRow({ icon, setting, seconds }: SecondsRowProps): ReactNode {
  const [isEdited, setEdited] = useState(false)
  const { typed, setTyped, error, save } = useSecondsField(setting, seconds, () => setEdited(false))

  function type(text: string): void {
    setTyped(text)
    setEdited(true)
  }

  function saveEdit(): void {
    if (isEdited) save(typed)
  }

  return (
    <Form className="gap-1" onSubmit={saveEdit} onBlur={saveEdit}>
      <Row icon={icon} title={setting.title} detail={setting.detail}>
        <input
          aria-label={setting.title}
          aria-invalid={error !== null}
          className="field w-20 shrink-0 bg-page text-center font-semibold tabular-nums"
          value={isEdited ? typed : `${seconds} s`}
          onChange={(event) => type(event.target.value)}
        />
      </Row>
      <Problem>{error}</Problem>
    </Form>
  )
}
