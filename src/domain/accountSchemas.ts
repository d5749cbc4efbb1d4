import { z } from 'zod'
import { countCharacters, createIssue, createTrimmedTextSchema } from './validation'

const MIN_TRAIL_NAME_LENGTH = 2
const MAX_TRAIL_NAME_LENGTH = 30
export const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_LENGTH = 256

const emailSchema = z
    .string()
    .trim()
    .min(1, { ...createIssue('required'), abort: true })
    .regex(z.regexes.unicodeEmail, createIssue('emailInvalid'))

export const newPasswordSchema = z
    .string()
    .refine((password) => countCharacters(password) >= MIN_PASSWORD_LENGTH, createIssue('passwordTooShort'))
    .refine((password) => countCharacters(password) <= MAX_PASSWORD_LENGTH, createIssue('passwordTooLong'))

export const trailNameSchema = createTrimmedTextSchema(MAX_TRAIL_NAME_LENGTH, 'trailNameLength').refine(
    (trailName) => countCharacters(trailName) >= MIN_TRAIL_NAME_LENGTH,
    createIssue('trailNameLength')
)

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, createIssue('required')) })
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema, trailName: trailNameSchema })

export type SignInValues = z.output<typeof signInSchema>
export type SignUpValues = z.output<typeof signUpSchema>
