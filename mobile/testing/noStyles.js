// Stands in for global.css, which only Metro can compile. Class names have no effect under jest.
