import { createId } from '@/domain/ids'
import { type CatalogTrail, listTrailSections, TRAIL_CATALOG } from '@/domain/trailCatalog'
import { type HikeFormValues, type SectionInput, toDistanceInput, toMiles } from './formValues'

export function findCatalogTrail(trailName: string): CatalogTrail | undefined {
    return TRAIL_CATALOG.find(({ name }) => name === trailName)
}

export function createCatalogSections(trail: CatalogTrail, { direction, unit }: HikeFormValues): SectionInput[] {
    return listTrailSections(trail, direction).map(({ name, miles }) => ({
        sectionId: createId(),
        name,
        distance: toDistanceInput(miles, unit),
    }))
}

/** True if the form's sections are exactly what the catalog filled in, and none of them has been saved. */
export function hasOnlyCatalogSections(form: HikeFormValues): boolean {
    const trail = findCatalogTrail(form.trailName)
    const catalogSections = trail ? listTrailSections(trail, form.direction) : []
    return form.sections.every(
        ({ sectionId, name, distance }, index) =>
            !form.initialSectionIds.includes(sectionId) &&
            name === catalogSections[index]?.name &&
            toMiles(distance, form.unit) === catalogSections[index]?.miles
    )
}

/** True if the form's sections come from its catalog trail and run against `direction`. */
export function shouldReverseSections(form: HikeFormValues, direction: HikeFormValues['direction']): boolean {
    const trail = findCatalogTrail(form.trailName)
    if (!trail) return false
    const catalogNames = listTrailSections(trail, direction).map(({ name }) => name)
    const [firstIndex, ...otherIndexes] = form.sections
        .map(({ name }) => catalogNames.indexOf(name))
        .filter((index) => index >= 0)
    return firstIndex !== undefined && firstIndex > (otherIndexes.at(-1) ?? firstIndex)
}
