import { joinClasses } from '@cuepin/theme'
import { ChevronDown } from 'lucide-react'
import { useId, type ComponentProps, type ReactNode } from 'react'
import { Hint, Problem } from './text'

interface FormProps extends ComponentProps<'form'> {
  onSubmit: () => void
}

/** A form that Enter submits without loading a page. */
export function Form({ onSubmit, className, ...props }: FormProps): ReactNode {
  return (
    <form
      className={joinClasses('flex flex-col gap-3', className)}
      onSubmit={(event) => {
        event.preventDefault()
        // React would pass it from a dialog to the form that opened it.
        event.stopPropagation()
        onSubmit()
      }}
      {...props}
    />
  )
}

interface TextFieldProps extends ComponentProps<'input'> {
  label: string
  onType: (text: string) => void
  problem?: string | null
  hint?: string
  /** Goes beside the field. */
  children?: ReactNode
}

export function TextField({
  label,
  onType,
  problem,
  hint,
  className,
  children,
  ...props
}: TextFieldProps): ReactNode {
  const id = useId()
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={id} className="text-meta font-semibold text-quiet">
        {label}
      </label>
      <div className="flex gap-2">
        <input
          id={id}
          dir="auto"
          autoComplete="off"
          aria-invalid={Boolean(problem)}
          aria-describedby={`${id}-help`}
          className={joinClasses('field', className)}
          onChange={(event) => onType(event.target.value)}
          {...props}
        />
        {children}
      </div>
      <div id={`${id}-help`} className="empty:hidden">
        {problem ? <Problem>{problem}</Problem> : <Hint>{hint}</Hint>}
      </div>
    </div>
  )
}

type TextAreaProps = ComponentProps<'textarea'> &
  Pick<TextFieldProps, 'label' | 'onType' | 'problem'>

export function TextArea({ label, onType, problem, ...props }: TextAreaProps): ReactNode {
  return (
    <div className="flex flex-col gap-1.5">
      <span aria-hidden className="text-meta font-semibold text-quiet">
        {label}
      </span>
      <textarea
        dir="auto"
        aria-label={label}
        aria-invalid={Boolean(problem)}
        className="field py-2"
        onChange={(event) => onType(event.target.value)}
        {...props}
      />
      <Problem>{problem}</Problem>
    </div>
  )
}

interface SelectProps extends ComponentProps<'select'> {
  label: string
}

export function Select({ label, className, ...props }: SelectProps): ReactNode {
  return (
    <div className={joinClasses('relative min-w-0', className)}>
      <select aria-label={label} className="field appearance-none truncate pr-8" {...props} />
      <ChevronDown size={16} className="pointer-events-none absolute right-2.5 top-3 text-quiet" />
    </div>
  )
}
