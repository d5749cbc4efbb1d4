/** Returns the credentials of a hiker in the server's demo data. */
export function getDemoLogin(name: 'moss' | 'biscuit') {
    return { email: `${name}@example.com`, password: 'blazebook' }
}
