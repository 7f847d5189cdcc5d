package firm

// toOptional returns nil for the zero value.
func toOptional[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// fromOptional returns the zero value for nil.
func fromOptional[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
