// Keeps an open page current. Only the sections that changed are replaced, unless they are in use.

const REFRESH_INTERVAL_MS = 60_000
const REVOKED_STATUS_CODES = [404, 410]

function listSections(root) {
    return [...root.querySelectorAll('[data-section]')]
}

function getLayoutKey(root) {
    return listSections(root)
        .map((section) => section.dataset.section)
        .join()
}

function isInUse(section) {
    const { top, bottom } = section.getBoundingClientRect()
    // A new day at the top of a list would push down the text that is being read.
    const isScrolledInto = section.querySelector('.day') !== null && top < 0 && bottom > 0
    const selection = document.getSelection()
    const hasSelection = !selection.isCollapsed && selection.containsNode(section, true)
    return isScrolledInto || hasSelection || section.querySelector(':focus-visible, :popover-open') !== null
}

function applyPage(page) {
    document.title = page.title
    // A different layout can mean that access was withdrawn, so it applies at once.
    if (getLayoutKey(page) !== getLayoutKey(document)) {
        document.body.replaceWith(page.body)
        return
    }
    const nextSections = listSections(page)
    for (const [index, section] of listSections(document).entries()) {
        if (!section.isEqualNode(nextSections[index]) && !isInUse(section)) section.replaceWith(nextSections[index])
    }
}

async function refreshPage() {
    if (document.hidden) return
    // Without a connection the page keeps its content until the next interval.
    const response = await fetch(location.href, { redirect: 'error' }).catch(() => null)
    if (response?.ok || REVOKED_STATUS_CODES.includes(response?.status)) {
        applyPage(new DOMParser().parseFromString(await response.text(), 'text/html'))
    }
}

setInterval(refreshPage, REFRESH_INTERVAL_MS)
document.addEventListener('visibilitychange', refreshPage)
