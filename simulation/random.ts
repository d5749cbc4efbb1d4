import { createHash } from 'node:crypto'
import { v4 as createUuid } from 'uuid'

/** A sequence of random choices that depends only on its seed. */
export class Random {
    private drawCount = 0

    constructor(private readonly seed: number) {}

    nextInteger(exclusiveMax: number): number {
        return this.nextBytes().readUInt32BE() % exclusiveMax
    }

    nextBoolean(percentTrue: number): boolean {
        return this.nextInteger(100) < percentTrue
    }

    nextId(): string {
        return createUuid({ random: this.nextBytes() })
    }

    pickItem<Item>(items: readonly Item[]): Item | undefined {
        return items.length === 0 ? undefined : items[this.nextInteger(items.length)]
    }

    pickWeighted<Key extends string>(weights: Record<Key, number>): Key {
        const keys = (Object.keys(weights) as Key[]).flatMap((key) => Array<Key>(weights[key]).fill(key))
        return this.pickItem(keys) as Key
    }

    private nextBytes(): Buffer {
        this.drawCount += 1
        return createHash('md5').update(`${this.seed}:${this.drawCount}`).digest()
    }
}
